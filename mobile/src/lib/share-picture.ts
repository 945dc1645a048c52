import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a picture of the view to the apps that can take a PNG. */
export async function sharePicture(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // On iOS the capture is a bare path, and the share sheet wants a file URL.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
}
