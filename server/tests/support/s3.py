"""A local S3 server."""

from contextlib import contextmanager

from moto.server import ThreadedMotoServer
from pydantic import SecretStr

from kwispel.media.storage import create_storage


@contextmanager
def run_s3_server(settings):
    """Yield a copy of `settings` that stores media in an empty bucket on a loopback port."""
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    s3_settings = settings.model_copy(
        update={
            "s3_bucket": "kwispel-media",
            "s3_endpoint_url": f"http://{host}:{port}",
            "s3_region": "us-east-1",
            "s3_access_key_id": "testing",
            "s3_secret_access_key": SecretStr("testing"),
        }
    )
    try:
        create_storage(s3_settings).client.create_bucket(Bucket=s3_settings.s3_bucket)
        yield s3_settings
    finally:
        server.stop()


def build_s3_environment(settings):
    return {
        "S3_BUCKET": settings.s3_bucket,
        "S3_ENDPOINT_URL": settings.s3_endpoint_url,
        "S3_REGION": settings.s3_region,
        "S3_ACCESS_KEY_ID": settings.s3_access_key_id,
        "S3_SECRET_ACCESS_KEY": settings.s3_secret_access_key.get_secret_value(),
    }
