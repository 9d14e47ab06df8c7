async def enter_wrong_code(client, mail_sink, email):
    await client.post("/auth/code/request", json={"email": email})
    wrong_code = "111111" if mail_sink.find_newest_code(email) == "000000" else "000000"
    await client.post("/auth/code/verify", json={"email": email, "code": wrong_code})


async def test_wrong_code_is_audited(client, mail_sink, clinician, list_audit_events):
    await enter_wrong_code(client, mail_sink, clinician.user.email)

    [event] = await list_audit_events(clinician, "verify_code")
    assert (event.action, event.error_code) == ("sign_in", "wrong_code")


async def test_wrong_code_of_a_standard_account_is_not_audited(
    client, mail_sink, account, list_audit_events
):
    await enter_wrong_code(client, mail_sink, account.user.email)

    assert await list_audit_events(account, "verify_code") == []


async def test_revocation_after_token_reuse_is_audited(client, clinician, list_audit_events):
    for _ in range(2):
        await client.post("/auth/refresh", json={"refreshToken": clinician.refresh_token})

    [event] = await list_audit_events(clinician, "revoke_reused_sign_in")
    assert event.action == "sign_out"
