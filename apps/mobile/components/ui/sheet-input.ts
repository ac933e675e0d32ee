// The sheet moves clear of the keyboard only for its own kind of input.
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';
