"""Create the map and geocoder tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects.postgresql import ENUM, JSONB

revision = "0003"
down_revision = "0002"

ENUM_VALUES = {
    "country": "NL BE",
    "datasetname": "bundled detail",
    "featurekind": (
        "land_outside land urban lake river province_border country_border sea ground residential "
        "farmland grass forest sand water canal stream building road_area path road_service "
        "road_minor road_major motorway rail"
    ),
    "labelkind": "city town village station quarter park street",
    "geocodekind": (
        "locality municipality district neighbourhood station park street postcode address"
    ),
}


def get_enum(name: str) -> ENUM:
    return ENUM(*ENUM_VALUES[name].split(), name=name, create_type=False)


def create_map_tables() -> None:
    op.create_table(
        "map_features",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("dataset", get_enum("datasetname"), nullable=False),
        sa.Column("kind", get_enum("featurekind"), nullable=False),
        sa.Column("min_zoom", sa.SmallInteger(), nullable=False),
        sa.Column("max_zoom", sa.SmallInteger(), nullable=False),
        sa.Column("geometry", Geometry(srid=3857, spatial_index=False), nullable=False),
    )
    op.create_table(
        "map_labels",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("dataset", get_enum("datasetname"), nullable=False),
        sa.Column("kind", get_enum("labelkind"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("min_zoom", sa.SmallInteger(), nullable=False),
        sa.Column("priority", sa.REAL(), nullable=False),
        sa.Column("angle_degrees", sa.SmallInteger(), nullable=False),
        sa.Column("geometry", Geometry("POINT", srid=3857, spatial_index=False), nullable=False),
    )
    for table_name in ("map_features", "map_labels"):
        for max_zoom in (11, 14, 19):
            op.create_index(
                f"ix_{table_name}_geometry_to_zoom_{max_zoom}",
                table_name,
                ["geometry"],
                postgresql_using="gist",
                postgresql_where=sa.text(f"min_zoom <= {max_zoom}"),
            )


def create_geocoder_tables() -> None:
    op.create_table(
        "toponyms",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("dataset", get_enum("datasetname"), nullable=False),
        sa.Column("kind", get_enum("geocodekind"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent", sa.Text()),
        sa.Column("country", get_enum("country"), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
    )
    op.create_table(
        "search_keys",
        sa.Column("key", sa.Text(collation="C"), primary_key=True),
        sa.Column("toponym_id", sa.Integer(), primary_key=True),
        sa.Column("dataset", get_enum("datasetname"), nullable=False),
        sa.Column("alternate_name", sa.Text()),
        sa.Column("weight", sa.REAL(), nullable=False),
        sa.Column("is_area", sa.Boolean(), nullable=False),
        sa.Column("cell", sa.Integer(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Index("ix_search_keys_cell_key", "cell", "key"),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("number_key", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text()),
        sa.Column("town", sa.Text()),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Index("ix_addresses_street_id_number", "street_id", "number"),
        sa.Index("ix_addresses_postcode_number", "postcode", "number"),
    )


def upgrade() -> None:
    for name in ENUM_VALUES:
        get_enum(name).create(op.get_bind())
    op.create_table(
        "datasets",
        sa.Column("name", get_enum("datasetname"), primary_key=True),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("bounds", JSONB(), nullable=False),
    )
    create_map_tables()
    create_geocoder_tables()


def downgrade() -> None:
    op.execute("DROP TABLE addresses, search_keys, toponyms, map_labels, map_features, datasets")
    for name in ENUM_VALUES:
        get_enum(name).drop(op.get_bind())
