import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** Formatted by the store in the currency of the user's storefront. */
  displayPrice: string;
};

export type StorePurchase = {
  productId: string;
  /** StoreKit's transaction ID, or the Play purchase token. */
  transactionId: string;
  /** What the server verifies: StoreKit's signed transaction (JWS), or the Play purchase token. */
  proof: string;
};

export type PurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  purchase?: StorePurchase;
};

/**
 * StoreKit 2 on iOS and Play Billing on Android. A failure rejects with the code
 * `store_unavailable`, `product_not_found`, `already_owned` or `purchase_failed`.
 */
export interface Spec extends TurboModule {
  /** IDs that the store does not know are omitted from the result. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /**
   * `accountToken` is the user's store UUID. `replacedProof` is the proof of the subscription that
   * this one replaces. `retainedProductId` is that subscription's product if it must run until its
   * renewal. StoreKit ignores both, because it derives them from the subscription group.
   */
  purchase(
    productId: string,
    accountToken: string,
    replacedProof: string | null,
    retainedProductId: string | null
  ): Promise<PurchaseResult>;
  /** Active subscriptions and unfinished one-time purchases. Never prompts the user. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Refreshes the store's records. iOS asks for credentials, so call it only from Restore. */
  syncPurchases(): Promise<void>;
  /**
   * Call after the server has granted the purchase. No effect on Android, where the server
   * acknowledges or consumes the purchase through the Play Developer API.
   */
  finishPurchase(transactionId: string): Promise<void>;
  /** Purchases that complete outside `purchase`: renewals and approved pending purchases. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TolkaStore');
