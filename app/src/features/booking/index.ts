export { forgetDraft, keepDraft } from './keep-draft';
export { useBookAgain } from './steps';
