import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../../../../features/session';
import { useJobAlert } from '../../../../features/stage-queue';
import { useAppNavigation } from '../../../../routes/navigators';

/** Puts each alert over whatever page is open. Call it from the stack's first screen, which always exists. */
export function useJobAlerts(): void {
  const navigation = useAppNavigation();
  const { playHaptic } = useDevice();
  const showing = useNavigationState(({ routes }) => routes.at(-1)?.name === 'JobAlert');
  const due = useJobAlert() !== undefined && !showing;
  useEffect(() => {
    if (!due) return;
    Keyboard.dismiss();
    playHaptic('error');
    navigation.navigate('JobAlert');
  }, [due, navigation, playHaptic]);
}
