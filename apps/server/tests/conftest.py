pytest_plugins = [
    "tests.fixtures.accounts",
    "tests.fixtures.audit",
    "tests.fixtures.contacts",
    "tests.fixtures.organizations",
    "tests.fixtures.server",
    # Imports the server fixtures, which must be registered first.
    "tests.fixtures.identity",
    "tests.fixtures.sockets",
    "tests.fixtures.assistant",
]
