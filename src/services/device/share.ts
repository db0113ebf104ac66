export interface ShareAdapter {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
