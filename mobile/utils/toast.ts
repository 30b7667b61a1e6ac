import Toast from 'react-native-toast-message';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 12_000;

export type ToastKind = 'success' | 'error' | 'info';

export function toast(
  message: string,
  {
    kind = 'success',
    detail,
    onPress,
  }: { kind?: ToastKind; detail?: string; onPress?: () => void } = {},
): void {
  Toast.show({
    type: kind,
    text1: message,
    text2: detail,
    visibilityTime: onPress ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
