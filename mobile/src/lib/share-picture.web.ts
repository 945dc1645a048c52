import type { View } from 'react-native';

/** A browser gets the picture as a download. Its renderer is large, so it loads on first use. */
export async function sharePicture(view: View, name: string): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${name}.png`;
  link.click();
}
