import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Leaves an editor after the render in which `isExiting` has switched off its `DiscardGuard`. */
export function useEditorExit(): { isExiting: boolean; exitEditor(): void } {
  const navigation = useNavigation();
  const [isExiting, setIsExiting] = useState(false);
  useEffect(() => {
    if (isExiting) navigation.goBack();
  }, [isExiting, navigation]);
  return { isExiting, exitEditor: () => setIsExiting(true) };
}
