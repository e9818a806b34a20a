import { type ComponentType, createContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet rises with the keyboard only for its own kind of text input, which it hands down here. */
export const InputContext = createContext<{ Input: InputComponent }>({ Input: TextInput });
