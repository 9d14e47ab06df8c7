import asyncio
from collections.abc import Callable
from dataclasses import replace
from functools import partial
from typing import TypeVar
from uuid import UUID

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from tolka.core.settings.stores import AppStoreSettings
from tolka.integrations.stores.base import (
    InvalidProofError,
    StoreTransaction,
    StoreUnavailableError,
    parse_epoch_milliseconds,
)

PayloadT = TypeVar("PayloadT")


class AppStore:
    def __init__(self, settings: AppStoreSettings) -> None:
        root_certificates = [path.read_bytes() for path in settings.root_certificate_paths]
        # The library skips the signature check in its other environments.
        environments = [Environment.PRODUCTION]
        if settings.accepts_test_purchases:
            environments.append(Environment.SANDBOX)
        self._verifiers = [
            SignedDataVerifier(
                root_certificates,
                settings.checks_revocation_online,
                environment,
                settings.bundle_id,
                settings.app_apple_id,
            )
            for environment in environments
        ]

    async def verify_transaction(self, signed_transaction: str) -> StoreTransaction:
        return await self._verify(partial(_decode_transaction, signed_transaction))

    async def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Returns the state that the notification reports, whatever its type."""
        return await self._verify(partial(_decode_notification, signed_payload))

    async def _verify(self, decode: Callable[[SignedDataVerifier], PayloadT]) -> PayloadT:
        for verifier in self._verifiers:
            try:
                return await asyncio.to_thread(decode, verifier)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError from error
        raise InvalidProofError


def _decode_transaction(signed_transaction: str, verifier: SignedDataVerifier) -> StoreTransaction:
    payload = verifier.verify_and_decode_signed_transaction(signed_transaction)
    if not (
        payload.transactionId
        and payload.originalTransactionId
        and payload.productId
        and payload.purchaseDate
        and payload.signedDate
    ):
        raise InvalidProofError
    return StoreTransaction(
        transaction_id=payload.transactionId,
        series_id=payload.originalTransactionId,
        product_id=payload.productId,
        quantity=payload.quantity or 1,
        account_token=UUID(payload.appAccountToken) if payload.appAccountToken else None,
        # An early renewal can carry the future start of its period as its purchaseDate.
        purchased_at=parse_epoch_milliseconds(min(payload.purchaseDate, payload.signedDate)),
        observed_at=parse_epoch_milliseconds(payload.signedDate),
        expires_at=parse_epoch_milliseconds(payload.expiresDate) if payload.expiresDate else None,
        is_revoked=payload.revocationDate is not None,
    )


def _decode_notification(
    signed_payload: str, verifier: SignedDataVerifier
) -> StoreTransaction | None:
    data = verifier.verify_and_decode_notification(signed_payload).data
    if data is None or data.signedTransactionInfo is None:
        return None
    transaction = _decode_transaction(data.signedTransactionInfo, verifier)
    if data.signedRenewalInfo is None:
        return transaction
    renewal = verifier.verify_and_decode_renewal_info(data.signedRenewalInfo)
    if renewal.gracePeriodExpiresDate and transaction.expires_at:
        # A grace period of an earlier period must not shorten this one.
        grace_period_end = parse_epoch_milliseconds(renewal.gracePeriodExpiresDate)
        transaction = replace(transaction, expires_at=max(transaction.expires_at, grace_period_end))
    return replace(transaction, will_renew=renewal.autoRenewStatus == AutoRenewStatus.ON)
