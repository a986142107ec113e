import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { type ComponentProps, type ComponentType, type Ref, use } from 'react';
import { TextInput } from 'react-native';

import { InSheet } from './InSheet';

type InputProps = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> };

const SheetInput = cssInterop(BottomSheetTextInput, {
  className: 'style',
}) as ComponentType<InputProps>;

/** A bare text input. A sheet rises above the keyboard only for its own kind. */
export function Input(props: InputProps) {
  return use(InSheet) ? <SheetInput {...props} /> : <TextInput {...props} />;
}
