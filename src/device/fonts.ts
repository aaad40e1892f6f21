import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import interBold from '../../assets/generated/fonts/inter_bold.ttf';
import interRegular from '../../assets/generated/fonts/inter_regular.ttf';
import notoSc from '../../assets/generated/fonts/noto_sc.ttf';
import notoTc from '../../assets/generated/fonts/noto_tc.ttf';
import { fonts } from '../../constants/theme';

// A font that fails to load leaves the system's in its place, which is no reason to stop.

export async function loadHomeFonts(): Promise<void> {
  await loadAsync({ [fonts.regular]: interRegular, [fonts.bold]: interBold, ...Ionicons.font }).catch(
    () => undefined,
  );
}

export async function loadHanziFonts(): Promise<void> {
  await loadAsync({ [fonts.simplified]: notoSc, [fonts.traditional]: notoTc }).catch(() => undefined);
}
