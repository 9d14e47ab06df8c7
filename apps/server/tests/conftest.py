pytest_plugins = [
    "tests.fixtures.accounts",
    "tests.fixtures.assistant",
    "tests.fixtures.audit",
    "tests.fixtures.contacts",
    "tests.fixtures.organizations",
    "tests.fixtures.identity",
    "tests.fixtures.server",
    "tests.fixtures.sockets",
]
