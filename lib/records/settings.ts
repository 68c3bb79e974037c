export type Settings = {
  keepAwake: boolean;
  footPedal: boolean;
  diagnosticsOptIn: boolean;
  /** When a backup file was last made; sharing does not tell if it was kept. */
  lastBackupAt: string | null;
};
