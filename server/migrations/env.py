from alembic import context

import inkfern.app  # noqa: F401  # Importing every blueprint registers every table.
from inkfern.database import Base, create_database_engine
from inkfern.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
