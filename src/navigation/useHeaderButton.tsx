import { useLayoutEffect } from 'react';
import { HeaderButton } from './HeaderButton';
import { useStack } from './useStack';

/** Puts a text button at the right of the screen's header. `onPress` must be stable. */
export function useHeaderButton(label: string, onPress: () => void): void {
  const navigation = useStack();
  useLayoutEffect(() => {
    const button = <HeaderButton label={label} onPress={onPress} />;
    navigation.setOptions({ headerRight: () => button });
  }, [navigation, label, onPress]);
}
