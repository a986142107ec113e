import { StackActions, useNavigation } from '@react-navigation/native';

import { IconButton } from './IconButton';

/** Goes back, or to the stack's first screen when a link or a reload left no history. */
export function BackButton() {
  const navigation = useNavigation();

  const goBack = () => {
    const first = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (first) navigation.dispatch(StackActions.replace(first));
  };

  return <IconButton icon="chevron-back" label="Back" color="onPrimary" onPress={goBack} />;
}
