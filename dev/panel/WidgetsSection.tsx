/** Shows the widgets' content. */
export function WidgetsSection() {
  return null;
}
