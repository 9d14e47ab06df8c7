import json

import pytest

from tests.billing.play_store import (
    PACKAGE_NAME,
    SENDER_EMAIL,
    PlayServer,
    build_line_item,
    build_push,
)
from tests.billing.support import get_plan_state, spend_tokens
from tests.fixtures.identity import encode_private_key
from tests.fixtures.server import serve_app
from tolka.billing.jobs import refresh_play_purchases
from tolka.core.settings.stores import PlayStoreSettings
from tolka.integrations.stores.play_store import NOTIFICATION_PATH, PlayStore


@pytest.fixture
async def play(settings, identity_server, replace_providers, tmp_path):
    server = PlayServer()
    async with serve_app(server.app) as url:
        service_account = {
            "client_email": "api@tolka.test",
            "token_uri": f"{url}/token",
            "private_key": encode_private_key(identity_server.signing_key),
        }
        (tmp_path / "key.json").write_text(json.dumps(service_account))
        play_settings = PlayStoreSettings(
            package_name=PACKAGE_NAME,
            service_account_path=tmp_path / "key.json",
            notification_sender_email=SENDER_EMAIL,
            api_url=url,
            certificates_url=f"{identity_server.url}/google/certs",
        )
        replace_providers(play_store=PlayStore(play_settings, settings.public_url))
        yield server


@pytest.fixture
def send_push(client, settings, identity_server):
    async def post_push(push, **claims):
        defaults = {"aud": settings.public_url + NOTIFICATION_PATH, "email": SENDER_EMAIL}
        token = identity_server.sign_google_token(**(defaults | claims))
        headers = {"Authorization": f"Bearer {token}"}
        return await client.post(NOTIFICATION_PATH, json=push, headers=headers)

    return post_push


@pytest.fixture
async def plan_token(play, buyer):
    token = play.add_subscription(buyer, "plan.personal")
    (await submit_purchase(buyer, "plan.personal", token)).raise_for_status()
    return token


async def submit_purchase(account, product_id, token):
    body = {"store": "play_store", "productId": product_id, "proof": token}
    return await account.client.post("/billing/purchases", json=body)


def build_subscription_push(token):
    return build_push(subscriptionNotification={"purchaseToken": token})


def build_subscription_refund_push(play, token):
    order_id = play.purchases[token]["lineItems"][0]["latestSuccessfulOrderId"]
    voided = {"purchaseToken": token, "orderId": order_id, "productType": 1}
    return build_push(voidedPurchaseNotification=voided)


def build_product_refund_push(token):
    voided = {"purchaseToken": token, "orderId": "GPA.1", "productType": 2}
    return build_push(voidedPurchaseNotification=voided)


@pytest.mark.usefixtures("plan_token")
async def test_subscription_is_granted(buyer):
    assert await get_plan_state(buyer) == ("personal", "active", 10_000)


@pytest.mark.usefixtures("plan_token")
async def test_subscription_is_acknowledged(play):
    assert play.completions == ["acknowledge subscriptions/plan.personal"]


async def test_replayed_pack_is_granted_and_consumed_once(play, buyer):
    token = play.add_product(buyer, "pack.small")

    for _ in range(2):
        await submit_purchase(buyer, "pack.small", token)

    assert await buyer.get_balance() == 5_000 + 2_000
    assert play.completions == ["consume products/pack.small"]


@pytest.mark.parametrize(
    "fields", [{"purchaseState": 2}, {"purchaseType": 0}], ids=["pending", "licence tester"]
)
async def test_unpaid_purchase_is_rejected(play, buyer, fields):
    token = play.add_product(buyer, "pack.small", **fields)

    assert (await submit_purchase(buyer, "pack.small", token)).json()["code"] == "invalid_purchase"


async def test_token_of_a_cheaper_product_is_rejected(play, buyer):
    token = play.add_product(buyer, "pack.small")

    assert (await submit_purchase(buyer, "pack.large", token)).json()["code"] == "invalid_purchase"


async def test_another_users_token_is_rejected_and_left_unconsumed(play, buyer, account):
    response = await submit_purchase(account, "pack.small", play.add_product(buyer, "pack.small"))

    assert (response.status_code, play.completions) == (409, [])


async def test_outage_is_reported_as_retryable(play, buyer):
    play.is_available = False

    response = await submit_purchase(buyer, "pack.small", play.add_product(buyer, "pack.small"))

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


async def test_approved_pending_pack_arrives_by_notification(play, send_push, buyer):
    notification = {"purchaseToken": play.add_product(buyer, "pack.small"), "sku": "pack.small"}

    await send_push(build_push(oneTimeProductNotification=notification))

    assert await buyer.get_balance() == 5_000 + 2_000


async def test_renewal_resets_monthly_tokens(context, play, send_push, buyer, plan_token):
    await spend_tokens(context, buyer.user, 400)
    play.purchases[plan_token]["lineItems"] = [build_line_item("plan.personal", remaining_days=60)]

    await send_push(build_subscription_push(plan_token))

    assert await buyer.get_balance() == 10_000


async def test_plan_change_ends_the_linked_subscription(play, send_push, buyer, plan_token):
    token = play.add_subscription(buyer, "plan.pro", linkedPurchaseToken=plan_token)
    await submit_purchase(buyer, "plan.pro", token)

    await send_push(build_subscription_push(plan_token))

    assert await get_plan_state(buyer) == ("pro", "active", 35_000)


async def test_worker_retries_a_failed_acknowledgement(context, play, buyer):
    play.accepts_completions = False
    await submit_purchase(buyer, "plan.pro", play.add_subscription(buyer, "plan.pro"))
    play.accepts_completions = True

    await refresh_play_purchases(context)

    assert play.completions == ["acknowledge subscriptions/plan.pro"]


async def test_worker_finds_a_renewal_without_its_notification(
    context, sign_in, clock, play, buyer, plan_token
):
    play.purchases[plan_token]["lineItems"] = [build_line_item("plan.personal", remaining_days=60)]
    clock.advance(days=30, minutes=1)

    await refresh_play_purchases(context)

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 10_000)


@pytest.mark.parametrize("keeps_order_id", [True, False])
@pytest.mark.parametrize("token_order", [("old", "new"), ("new", "old")], ids=["old", "new"])
async def test_deferred_downgrade_keeps_the_paid_period(
    context, play, send_push, buyer, keeps_order_id, token_order
):
    old_token = play.add_subscription(buyer, "plan.pro")
    await submit_purchase(buyer, "plan.pro", old_token)
    await spend_tokens(context, buyer.user, 400)
    [old_item] = play.purchases[old_token]["lineItems"]
    line_items = [
        old_item if keeps_order_id else build_line_item("plan.pro"),
        {"productId": "plan.personal", "autoRenewingPlan": {"autoRenewEnabled": True}},
    ]
    new_token = play.add_subscription(
        buyer, "plan.personal", linkedPurchaseToken=old_token, lineItems=line_items
    )
    play.purchases[old_token]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"

    for name in token_order:
        await send_push(build_subscription_push({"old": old_token, "new": new_token}[name]))

    assert await get_plan_state(buyer) == ("pro", "active", 34_600)


@pytest.fixture
async def resubscribed_token(context, play, buyer, plan_token):
    await spend_tokens(context, buyer.user, 400)
    token = play.add_subscription(buyer, "plan.personal", linkedPurchaseToken=plan_token)
    (await submit_purchase(buyer, "plan.personal", token)).raise_for_status()
    return token


@pytest.mark.usefixtures("resubscribed_token")
async def test_resubscribing_within_the_period_does_not_refill_it(buyer):
    assert await get_plan_state(buyer) == ("personal", "active", 9_600)


async def test_resubscription_that_is_reported_days_late_does_not_refill_the_period(
    context, clock, sign_in, play, send_push, buyer, plan_token
):
    await spend_tokens(context, buyer.user, 400)
    token = play.add_subscription(
        buyer, "plan.personal", linkedPurchaseToken=plan_token, startTime=clock().isoformat()
    )
    play.purchases[plan_token]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"
    await send_push(build_subscription_push(plan_token))
    clock.advance(days=2)

    await send_push(build_subscription_push(token))

    assert await (await sign_in(email=buyer.user.email)).get_balance() == 9_600


async def test_renewal_after_resubscribing_is_granted(play, send_push, buyer, resubscribed_token):
    renewal = build_line_item("plan.personal", remaining_days=60)
    play.purchases[resubscribed_token]["lineItems"] = [renewal]

    await send_push(build_subscription_push(resubscribed_token))

    assert await buyer.get_balance() == 10_000


async def test_renewal_is_granted_when_the_resubscription_was_missed(
    context, play, send_push, buyer, plan_token
):
    await spend_tokens(context, buyer.user, 400)
    renewal = build_line_item("plan.personal", remaining_days=60)
    renewal["latestSuccessfulOrderId"] += "..0"
    token = play.add_subscription(
        buyer, "plan.personal", linkedPurchaseToken=plan_token, lineItems=[renewal]
    )

    await send_push(build_subscription_push(token))

    assert await buyer.get_balance() == 10_000


async def test_resubscription_in_the_play_store_returns_to_the_lapsed_account(
    play, send_push, buyer
):
    identifiers = {"obfuscatedExternalAccountId": str(buyer.user.id)}
    token = play.add_subscription(
        buyer,
        "plan.personal",
        externalAccountIdentifiers={},
        outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers},
    )

    await send_push(build_subscription_push(token))

    assert await get_plan_state(buyer) == ("personal", "active", 10_000)


async def test_deferred_downgrade_starts_with_its_first_renewal(
    sign_in, clock, play, send_push, buyer
):
    old_token = play.add_subscription(buyer, "plan.pro")
    await submit_purchase(buyer, "plan.pro", old_token)
    old_item = build_line_item("plan.pro", will_renew=False)
    token = play.add_subscription(
        buyer, "plan.pro", linkedPurchaseToken=old_token, lineItems=[old_item]
    )
    await submit_purchase(buyer, "plan.pro", token)
    clock.advance(days=30, minutes=1)
    play.purchases[token]["lineItems"].append(build_line_item("plan.personal", remaining_days=60))

    await send_push(build_subscription_push(token))

    returning_buyer = await sign_in(email=buyer.user.email)
    assert await get_plan_state(returning_buyer) == ("personal", "active", 10_000)


async def test_cancelled_plan_lasts_until_its_period_ends(play, send_push, buyer, plan_token):
    play.purchases[plan_token]["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
    play.purchases[plan_token]["lineItems"][0]["autoRenewingPlan"] = {}

    await send_push(build_subscription_push(plan_token))

    assert await get_plan_state(buyer) == ("personal", "cancelled", 10_000)


async def test_subscription_on_hold_ends_the_plan(play, send_push, buyer, plan_token):
    play.purchases[plan_token]["subscriptionState"] = "SUBSCRIPTION_STATE_ON_HOLD"

    await send_push(build_subscription_push(plan_token))

    assert await get_plan_state(buyer) == ("personal", "expired", 0)


async def test_voided_order_ends_the_plan_despite_a_replay(play, send_push, buyer, plan_token):
    await send_push(build_subscription_refund_push(play, plan_token))

    await submit_purchase(buyer, "plan.personal", plan_token)

    assert await get_plan_state(buyer) == ("personal", "expired", 0)


async def test_voided_pack_is_taken_back(play, send_push, buyer):
    token = play.add_product(buyer, "pack.small")
    await submit_purchase(buyer, "pack.small", token)

    await send_push(build_product_refund_push(token))

    assert await buyer.get_balance() == 5_000


async def test_pack_that_was_voided_before_its_proof_is_not_granted(play, send_push, buyer):
    token = play.add_product(buyer, "pack.small")
    await send_push(build_product_refund_push(token))

    await submit_purchase(buyer, "pack.small", token)

    assert await buyer.get_balance() == 5_000


async def test_plan_that_was_voided_before_its_proof_is_not_granted(play, send_push, buyer):
    token = play.add_subscription(buyer, "plan.pro")
    await send_push(build_subscription_refund_push(play, token))

    await submit_purchase(buyer, "plan.pro", token)

    assert await get_plan_state(buyer) == ("trial", "trialing", 5_000)


@pytest.mark.usefixtures("resubscribed_token")
async def test_voided_order_ends_the_period_that_was_carried_over(
    play, send_push, buyer, plan_token
):
    await send_push(build_subscription_refund_push(play, plan_token))

    assert await get_plan_state(buyer) == ("personal", "expired", 0)


@pytest.mark.usefixtures("play")
@pytest.mark.parametrize(
    "claims",
    [{"aud": "https://other.test"}, {"email": "other@tolka.test"}, {"exp": 1_700_000_000}],
    ids=["audience", "sender", "expiry"],
)
async def test_push_with_a_wrong_token_is_rejected(send_push, claims):
    assert (await send_push(build_push(testNotification={}), **claims)).status_code == 401


@pytest.mark.usefixtures("play")
async def test_test_notification_is_accepted(send_push):
    assert (await send_push(build_push(testNotification={}))).status_code == 204
