import { createContext } from 'react';
import type { View } from 'react-native';

/** A field calls this with its outer view when it gains focus, to be kept above the keyboard. */
export const FieldFocusContext = createContext<(field: View | null) => void>(() => undefined);
