import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Renders a view to a PNG, and opens the share sheet on it. */
export async function sharePicture(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // On iOS the capture is a bare path, and the share sheet wants a file URL.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
}
