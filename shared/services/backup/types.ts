export interface ChosenFile {
  /** In bytes, known before the file is read. */
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface BackupFiles {
  /** Hands a file to the user. The system does not tell whether they kept it. */
  share(name: string, text: string): Promise<void>;
  /** Lets the user choose a file of any type and passes it to `read`. Null if they choose none. */
  choose<Result>(read: (file: ChosenFile) => Promise<Result>): Promise<Result | null>;
  /** Deletes the plain-text copies that sharing and choosing leave on the device. */
  removeCopies(): Promise<void>;
}
