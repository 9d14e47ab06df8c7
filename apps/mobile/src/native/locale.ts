export interface Locale {
  /** The device's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
}
