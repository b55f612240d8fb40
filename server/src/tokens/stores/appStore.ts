import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import type {Settings} from '../../settings';
import {
  type Purchase,
  type ReceiptVerifier,
  invalidReceipt,
  storeAway,
  tokensIn,
  wasRefunded,
} from './purchase';

export interface RefundNews {
  transactionId: string;
  /** False when Apple has taken an earlier refund back. */
  refunded: boolean;
  signedAt: number;
}

/** Sandbox and production number their transactions apart, so one must not shadow the other. */
function idOf({transactionId, environment}: JWSTransactionDecodedPayload): string {
  if (!transactionId) throw invalidReceipt();
  return environment === Environment.SANDBOX ? `sandbox-${transactionId}` : transactionId;
}

export class AppStore implements ReceiptVerifier {
  private readonly verifiers: SignedDataVerifier[];

  constructor({rootCertificates, bundleId, appAppleId}: NonNullable<Settings['appStore']>) {
    // App Review buys in the sandbox. The library's other two environments check no signature.
    this.verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
      environment =>
        new SignedDataVerifier(rootCertificates, true, environment, bundleId, appAppleId),
    );
  }

  async verify(receipt: string): Promise<Purchase> {
    const transaction = await this.readTransaction(receipt);
    if (transaction.revocationDate !== undefined) throw wasRefunded();
    return {
      transactionId: idOf(transaction),
      tokens: tokensIn(transaction.productId, transaction.quantity),
      buyerId: transaction.appAccountToken,
      isSandbox: transaction.environment === Environment.SANDBOX,
    };
  }

  /** Null for a genuine notification about anything but a refund. */
  async readNotification(signedPayload: string): Promise<RefundNews | null> {
    const {
      notificationType,
      data,
      signedDate = 0,
    } = await this.decode(verifier => verifier.verifyAndDecodeNotification(signedPayload));
    const refunded = notificationType === NotificationTypeV2.REFUND;
    if (!refunded && notificationType !== NotificationTypeV2.REFUND_REVERSED) return null;
    const transaction = await this.readTransaction(data?.signedTransactionInfo ?? '');
    return {transactionId: idOf(transaction), refunded, signedAt: signedDate};
  }

  private readTransaction(jws: string): Promise<JWSTransactionDecodedPayload> {
    return this.decode(verifier => verifier.verifyAndDecodeTransaction(jws));
  }

  private async decode<Payload>(
    read: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    for (const verifier of this.verifiers) {
      try {
        return await read(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw storeAway(error.cause);
        }
      }
    }
    throw invalidReceipt();
  }
}
