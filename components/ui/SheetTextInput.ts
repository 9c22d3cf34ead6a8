/** Tells its sheet when the keyboard opens, so that the sheet makes room. */
export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';
