import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';

export const DOUBLE_TAP_MS = 700;

interface Props extends Pick<ButtonProps, 'label' | 'onPress'> {
  /** A sheet lies over it. */
  covered?: boolean;
}

/** The large button. It comes into view where another was just tapped, so it first sits out a double tap. */
export function StageButton({ covered, ...button }: Props): ReactNode {
  const inView = useIsFocused() && !covered;
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!inView) return setReady(false);
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [inView]);
  return <Button size="stage" disabled={!ready} {...button} />;
}
