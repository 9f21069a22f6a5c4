/** The parts of the text editor that Day Summary and the retrospective share. */
export { DeleteTextButton } from './DeleteTextButton';
export { ProseCard } from './ProseCard';
export { RewriteButtons } from './RewriteButtons';
export { SaveButtons } from './SaveButtons';
