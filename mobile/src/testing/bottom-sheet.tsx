import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

/** The library's own mock always shows a modal's content. This one shows it only while presented. */
export function BottomSheetModal({ ref, children }) {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setPresented(true), dismiss: () => setPresented(false) }));
  return presented ? children : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetInternal = () => null;
