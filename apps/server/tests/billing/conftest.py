import pytest

from tests.billing.app_store import (
    APP_APPLE_ID,
    AppStoreSigner,
    build_transaction,
)
from tests.fixtures.identity import BUNDLE_ID
from tolka.core.settings.stores import AppStoreSettings
from tolka.integrations.stores.app_store import AppStore


@pytest.fixture
def store(client, clock, replace_providers, tmp_path):
    signer = AppStoreSigner(client, clock)
    (tmp_path / "root.cer").write_bytes(signer.root)
    settings = AppStoreSettings(
        bundle_id=BUNDLE_ID,
        app_apple_id=APP_APPLE_ID,
        root_certificate_paths=[tmp_path / "root.cer"],
        checks_revocation_online=False,
    )
    replace_providers(app_store=AppStore(settings))
    return signer


@pytest.fixture
async def buyer(sign_in):
    return await sign_in(plan="trial")


@pytest.fixture
async def plan(store, buyer):
    transaction = build_transaction(buyer, "plan.personal")
    (await store.submit_purchase(buyer, transaction)).raise_for_status()
    return transaction


@pytest.fixture
async def pack(store, buyer):
    transaction = build_transaction(buyer, "pack.small")
    (await store.submit_purchase(buyer, transaction)).raise_for_status()
    return transaction
