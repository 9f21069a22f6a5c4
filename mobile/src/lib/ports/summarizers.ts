/** The ports for language models. */
export type Summarizers = object;
