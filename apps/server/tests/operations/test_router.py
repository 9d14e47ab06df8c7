from pydantic import SecretStr

from tolka.core.database import Database


async def test_server_with_its_services_is_ready(client):
    assert (await client.get("/ready")).status_code == 200


async def test_server_without_its_database_is_healthy_but_not_ready(
    client, context, monkeypatch, unused_tcp_port
):
    monkeypatch.setattr(
        context,
        "database",
        Database(f"postgresql://127.0.0.1:{unused_tcp_port}/tolka", pool_size=1),
    )

    assert (await client.get("/health")).status_code == 200
    assert (await client.get("/ready")).status_code == 503


async def test_metrics_refuse_a_user_token(account):
    assert (await account.client.get("/metrics")).status_code == 401


async def test_metrics_name_the_route_and_omit_its_parameters(
    client, account, context, monkeypatch
):
    monkeypatch.setattr(context.settings, "metrics_token", SecretStr("metrics-token"))
    await account.client.get("/sessions/private-value")

    response = await client.get("/metrics", headers={"Authorization": "Bearer metrics-token"})

    assert 'route="get_session",status="422"' in response.text
    assert "private-value" not in response.text
