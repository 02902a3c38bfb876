/** The state and control of one passage that can be read aloud. */
export interface ReadAloud {
  availability: 'checking' | 'available' | 'unavailable';
  /** The index of the segment being spoken, or null while silent. */
  activeIndex: number | null;
  toggle(): void;
}
