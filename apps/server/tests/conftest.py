pytest_plugins = ["tests.fixtures.server", "tests.fixtures.accounts", "tests.fixtures.sockets"]
