"""Fails when a new table or encrypted column is left out of the export or the deletion."""

import pytest
from sqlalchemy import LargeBinary
from sqlmodel import SQLModel

from tolka.exports.tables import TABLE_EXPORTS, UNEXPORTED_TABLES

# The tables that deleting a user's row does not reach, and what happens to each.
UNCASCADED_TABLES = {
    "audit_events": "Append-only, and holds no content or address.",
    "conversations": "Deleted with its last member.",
    "deleted_accounts": "A hash of the ID, which tells other devices to erase their data.",
    "early_refunds": "Names no user.",
    "healthcare_agreements": "The operator's record of a signed agreement.",
    "meetings": "Names no user.",
    "purchases": "Loses its user ID, and prevents a second grant.",
    "sign_in_codes": "Deleted by its address.",
    "stored_files": "Released, and then erased by the storage sweep.",
    "trial_claims": "A keyed hash that prevents a second trial.",
}

each_table = pytest.mark.parametrize(
    "table", SQLModel.metadata.tables.values(), ids=lambda table: table.name
)


def is_deleted_with_user(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE" and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


@each_table
def test_table_is_either_exported_or_exempt(table):
    is_exported = table.name in {export.name for export in TABLE_EXPORTS}

    assert is_exported != (table.name in UNEXPORTED_TABLES)


@pytest.mark.parametrize("export", TABLE_EXPORTS, ids=lambda export: export.name)
def test_binary_columns_are_decrypted_or_omitted(export):
    columns = SQLModel.metadata.tables[export.name].columns
    binary_names = {column.name for column in columns if isinstance(column.type, LargeBinary)}

    assert binary_names <= {*export.encrypted_columns, *export.omitted_columns}


@each_table
def test_table_is_either_deleted_with_its_user_or_exempt(table):
    assert is_deleted_with_user(table) != (table.name in UNCASCADED_TABLES)


@each_table
def test_no_foreign_key_blocks_a_deletion(table):
    assert {key.ondelete for key in table.foreign_keys} <= {"CASCADE", "SET NULL"}
