import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { t } from '../i18n';
import { Dialog } from './Dialog';

/** The back button, Android's and the swipe. A form that is done leaves by `popTo`, `popToTop` or `replace`. */
const GOING_BACK = ['GO_BACK', 'POP'];

/** Asks before going back loses what was typed. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(when, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? setHeld(action) : navigation.dispatch(action),
  );
  if (!held) return null;
  return (
    <Dialog
      icon="pencil-off-outline"
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirm={{ kind: 'danger', label: t('common.discard'), onPress: () => navigation.dispatch(held) }}
      dismiss={{ label: t('common.keepEditing'), onPress: () => setHeld(undefined) }}
    />
  );
}
