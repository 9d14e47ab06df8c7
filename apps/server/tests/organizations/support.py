async def get_me(account):
    return (await account.client.get("/me")).json()


async def invite_member(admin, email, **fields):
    return await admin.client.post("/organization/invitations", json={"email": email, **fields})
