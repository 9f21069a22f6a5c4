/** Dialogs, notices, and the empty, loading and failed states. */
export { Dialog } from './Dialog';
export { DiscardDialog } from './DiscardDialog';
export { FailureScreen } from './FailureScreen';
export { Notice } from './Notice';
export { NotFoundScreen } from './NotFoundScreen';
export { PageMessage } from './PageMessage';
export { PrivacyNote } from './PrivacyNote';
export { QueryFallback } from './QueryFallback';
export { QuestionDialog } from './QuestionDialog';
export { ToastHost } from './ToastHost';
