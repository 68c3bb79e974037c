export type Theme = "light" | "dark" | "system";

export type Settings = {
  theme: Theme;
  keepAwake: boolean;
  footPedal: boolean;
  diagnosticsOptIn: boolean;
  /** When a backup file was last made; sharing does not tell if it was kept. */
  lastBackupAt: string | null;
};
