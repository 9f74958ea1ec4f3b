"""Runs Alembic on the app's engine."""

from alembic import context
from geoalchemy2 import alembic_helpers

from kwispel.commands import translate_database_errors
from kwispel.extensions import db

with translate_database_errors():
    connection = db.engine.connect()

with connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        # These hooks leave PostGIS's own tables alone and render spatial columns and indexes.
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
        process_revision_directives=alembic_helpers.writer,
    )
    with context.begin_transaction():
        context.run_migrations()
