pytest_plugins = [
    "tests.fixtures.accounts",
    "tests.fixtures.audit",
    "tests.fixtures.contacts",
    "tests.fixtures.organizations",
    "tests.fixtures.identity",
    "tests.fixtures.server",
    "tests.fixtures.sockets",
    "tests.fixtures.assistant",
]
