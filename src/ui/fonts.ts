import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { font } from './tokens';

/** True once text can be drawn: in the app's fonts or, if they failed to load, the system's. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [font.regular]: Inter_400Regular,
    [font.strong]: Inter_600SemiBold,
    [font.title]: Fraunces_600SemiBold,
  });
  return loaded || error !== null;
}
