import { useNavigation } from 'expo-router';

/** Returns `closeScreen`, which does nothing once the screen has lost focus, as on a double tap. */
export function useScreenCloser(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
