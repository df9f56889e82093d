/** What one XML format makes of elements. Names come in lower case, without their prefix. */
export interface XmlDialect {
  format: string;
  /** The elements of a planned route or a waypoint. */
  plans: string[];
  open: (name: string, attributes: Record<string, string>) => void;
  close: (name: string, text: string, parent: string | undefined) => void;
}
