"""Flask extensions that every package shares."""

from pathlib import Path

from flask import Flask
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from kwispel.models import Model

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def init_extensions(app: Flask) -> None:
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
