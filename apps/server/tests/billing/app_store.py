"""Signs App Store payloads with a generated certificate chain."""

import time
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.fixtures.identity import BUNDLE_ID, sign_claims

APP_APPLE_ID = 1234
DAY_MS = 24 * 60 * 60 * 1000
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def get_time_ms():
    return int(time.time() * 1000)


def create_certificate(name, key, issuer_name, issuer_key, marker_oid=None):
    is_authority = marker_oid != LEAF_OID
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=365))
        .not_valid_after(datetime.now(UTC) + timedelta(days=365))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


def build_transaction(account, product_id, **fields):
    transaction_id = uuid4().hex
    transaction = {
        "transactionId": transaction_id,
        "originalTransactionId": transaction_id,
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": product_id,
        "appAccountToken": str(account.user.id),
        "purchaseDate": get_time_ms(),
    }
    if product_id.startswith("plan."):
        transaction["expiresDate"] = get_time_ms() + 30 * DAY_MS
    return transaction | fields


def build_next_period(transaction, **fields):
    return (
        transaction
        | {
            "transactionId": uuid4().hex,
            "purchaseDate": transaction["purchaseDate"] + 1,
            "expiresDate": transaction["expiresDate"] + 30 * DAY_MS,
        }
        | fields
    )


class AppStoreSigner:
    def __init__(self, client, clock):
        self.client = client
        self.clock = clock
        root_key, middle_key, self.key = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
        self.root = create_certificate("Root", root_key, "Root", root_key)
        self.chain = [
            create_certificate("Leaf", self.key, "Intermediate", middle_key, LEAF_OID),
            create_certificate("Intermediate", middle_key, "Root", root_key, INTERMEDIATE_OID),
            self.root,
        ]
        self.signed_date = 0

    def sign_payload(self, payload):
        """Each signature is newer than the one before it."""
        self.signed_date = max(self.signed_date + 1, int(self.clock().timestamp() * 1000))
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        return sign_claims(payload | {"signedDate": self.signed_date}, self.key, "ES256", headers)

    def build_proof(self, transaction):
        proof = self.sign_payload(transaction)
        return {"store": "app_store", "productId": transaction["productId"], "proof": proof}

    async def submit_purchase(self, account, transaction):
        return await account.client.post("/billing/purchases", json=self.build_proof(transaction))

    def build_notification(self, notification_type, transaction=None, **renewal_fields):
        data = {"bundleId": BUNDLE_ID, "appAppleId": APP_APPLE_ID, "environment": "Production"}
        if transaction:
            data["signedTransactionInfo"] = self.sign_payload(transaction)
        if transaction and "expiresDate" in transaction:
            renewal = {"environment": "Production", "autoRenewStatus": 1} | renewal_fields
            data["signedRenewalInfo"] = self.sign_payload(renewal)
        payload = self.sign_payload({"notificationType": notification_type, "data": data})
        return {"signedPayload": payload}

    async def post_notification(self, notification):
        return await self.client.post("/billing/notifications/app-store", json=notification)

    async def send_notification(self, notification_type, transaction=None, **renewal_fields):
        return await self.post_notification(
            self.build_notification(notification_type, transaction, **renewal_fields)
        )
