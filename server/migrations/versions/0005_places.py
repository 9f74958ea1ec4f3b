"""Create places with their confirmations, ratings and photos."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

ENUM_TYPES = """
CREATE TYPE category AS ENUM
    ('offleash_zone', 'dog_beach', 'hospitality', 'water_point', 'wash_area', 'shop');
CREATE TYPE venuetype AS ENUM ('cafe', 'restaurant', 'hotel', 'other');
CREATE TYPE leashrule AS ENUM ('leashed', 'prohibited', 'off_leash');
CREATE TYPE reportreason AS ENUM ('wrong', 'closed', 'unsafe', 'inappropriate', 'other');
"""

# PostgreSQL delivers a notification at commit, and equal ones of a transaction only once.
TRIGGERS = """
CREATE FUNCTION announce_place(place places) RETURNS void LANGUAGE sql AS $$
    SELECT pg_notify(
        'place_changed', json_build_object('id', place.id, 'lat', place.lat, 'lon', place.lon)::text
    )
    WHERE place.id IS NOT NULL AND place.hidden_at IS NULL
$$;

CREATE FUNCTION announce_place_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    PERFORM announce_place(OLD), announce_place(NEW);
    RETURN NULL;
END $$;
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON places
    FOR EACH ROW EXECUTE FUNCTION announce_place_change();

CREATE FUNCTION announce_photo_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    PERFORM announce_place(places) FROM places WHERE id = coalesce(NEW.place_id, OLD.place_id);
    RETURN NULL;
END $$;
CREATE TRIGGER announce_change AFTER INSERT OR UPDATE OR DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION announce_photo_change();

CREATE FUNCTION queue_media_deletion() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO media_deletions (media_id) VALUES (OLD.media_id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
CREATE TRIGGER queue_media_deletion AFTER DELETE ON photos
    FOR EACH ROW EXECUTE FUNCTION queue_media_deletion();
"""


def get_enum_type(name: str) -> postgresql.ENUM:
    return postgresql.ENUM(name=name, create_type=False)


def create_places() -> None:
    op.create_table(
        "places",
        sa.Column(
            "cell_x",
            sa.Integer(),
            sa.Computed("round(lon * 1000000)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "cell_y",
            sa.Integer(),
            sa.Computed("round(lat * 1000000)", persisted=True),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("author_id", sa.Uuid(), index=True),
        sa.Column("category", get_enum_type("category"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_key", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("polygon", postgresql.JSONB()),
        sa.Column("area_m2", sa.Double()),
        sa.Column("country", get_enum_type("country"), nullable=False),
        sa.Column("geometry", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.Column(
            "centroid",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("venue_type", get_enum_type("venuetype")),
        sa.Column("dogs_inside", sa.Boolean()),
        sa.Column("seasonal", sa.Boolean()),
        sa.Column("season_note", sa.Text()),
        sa.Column("leash_periods", postgresql.JSONB(), nullable=False),
        sa.Column("default_leash_rule", get_enum_type("leashrule")),
        sa.Column("is_fenced", sa.Boolean()),
        sa.Column("has_swimming_water", sa.Boolean()),
        sa.Column("has_lighting", sa.Boolean()),
        sa.Column("is_closed_in_winter", sa.Boolean()),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("confirm_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True)),
        sa.Column("hidden_reason", get_enum_type("reportreason")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], ondelete="SET NULL"),
        sa.CheckConstraint("char_length(title) BETWEEN 3 AND 60", name="title_length"),
        sa.CheckConstraint("char_length(description) <= 500", name="description_length"),
        sa.CheckConstraint("char_length(season_note) <= 200", name="season_note_length"),
        sa.CheckConstraint(
            "(category IN ('offleash_zone', 'dog_beach')) = (polygon IS NOT NULL)",
            name="zone_has_polygon",
        ),
        sa.CheckConstraint("num_nulls(polygon, area_m2, seasonal) IN (0, 3)", name="zone_fields"),
        sa.CheckConstraint("jsonb_array_length(polygon) BETWEEN 3 AND 100", name="vertex_count"),
        sa.CheckConstraint("area_m2 BETWEEN 100 AND 5000000", name="area_range"),
        sa.CheckConstraint("ST_IsValid(geometry)", name="valid_geometry"),
        sa.CheckConstraint(
            "num_nulls(venue_type, dogs_inside) = "
            "CASE category WHEN 'hospitality' THEN 0 ELSE 2 END",
            name="venue_fields",
        ),
        sa.CheckConstraint("jsonb_array_length(leash_periods) <= 6", name="leash_period_count"),
        sa.CheckConstraint("confirm_count >= 0", name="confirm_count_range"),
        sa.CheckConstraint("is_verified OR confirm_count < 3", name="verified_at_threshold"),
        sa.CheckConstraint(
            "rating_sum BETWEEN rating_count AND 5 * rating_count", name="rating_sum_range"
        ),
        sa.CheckConstraint(
            "(hidden_at IS NULL) = (hidden_reason IS NULL)", name="hidden_has_reason"
        ),
    )


def create_place_indexes() -> None:
    op.create_index(
        "ix_places_cells",
        "places",
        ["cell_x", "cell_y"],
        postgresql_include=[
            "hidden_at",
            "category",
            "is_verified",
            "is_fenced",
            "has_swimming_water",
            "dogs_inside",
            "author_id",
        ],
    )
    op.create_index("ix_places_geometry", "places", ["geometry"], postgresql_using="gist")
    op.create_index("ix_places_centroid", "places", ["centroid"], postgresql_using="gist")
    op.create_index(
        "ix_places_title_key",
        "places",
        ["title_key"],
        postgresql_using="gin",
        postgresql_ops={"title_key": "gin_trgm_ops"},
    )


def create_confirmations_and_ratings() -> None:
    op.create_table(
        "confirmations",
        sa.Column("place_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.CheckConstraint("distance_m BETWEEN 0 AND 1000", name="distance_range"),
    )
    op.create_table(
        "ratings",
        sa.Column("place_id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
    )


def create_photos() -> None:
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("media_id", sa.Uuid(), nullable=False, unique=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True)),
        sa.Column("hidden_reason", get_enum_type("reportreason")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.CheckConstraint(
            "least(width, height) >= 1 AND greatest(width, height) <= 2048", name="dimensions"
        ),
        sa.CheckConstraint(
            "(hidden_at IS NULL) = (hidden_reason IS NULL)", name="hidden_has_reason"
        ),
    )
    op.create_index("ix_photos_place_id_created_at", "photos", ["place_id", "created_at"])


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(ENUM_TYPES)
    create_places()
    create_place_indexes()
    create_confirmations_and_ratings()
    create_photos()
    for table in ("places", "photos"):
        op.create_index(
            f"ix_{table}_hidden_at", table, ["hidden_at"], postgresql_where="hidden_at IS NOT NULL"
        )
    op.execute(TRIGGERS)


def downgrade() -> None:
    op.execute("DROP FUNCTION announce_place")
    op.execute("DROP TABLE photos, ratings, confirmations, places")
    op.execute("DROP FUNCTION announce_place_change, announce_photo_change, queue_media_deletion")
    op.execute("DROP TYPE category, venuetype, leashrule, reportreason")
