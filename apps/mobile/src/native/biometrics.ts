export type BiometryType = 'faceId' | 'touchId' | 'other';

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** One secret per account, which the phone releases only after a biometric check. */
export interface Biometrics {
  /** Null when the phone has no sensor or nothing is enrolled. */
  getType(): Promise<BiometryType | null>;
  /** Android shows `prompt` here too. Resolves to false when the user cancels. */
  saveSecret(userId: string, secret: string, prompt: BiometricPrompt): Promise<boolean>;
  /** Resolves to null when the user cancels. Rejects when the check fails or the secret is gone. */
  readSecret(userId: string, prompt: BiometricPrompt): Promise<string | null>;
  removeSecret(userId: string): Promise<void>;
}
