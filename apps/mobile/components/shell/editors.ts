// One script for both: Expo would load what two scripts share, here Tiptap, before sign-in.
export { default as TextEditorDom } from '../editor/text-editor.dom';
export { default as LetterEditorDom } from '../letters/editor/letter-editor.dom';
