from contextvars import Context

from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.transactions import skip_transaction


def count_transactions():
    return len({db.session.scalar(select(func.txid_current())) for _ in range(2)})


def call_in_new_context(app, view):
    def call_view():
        with app.app_context():
            return view()

    return Context().run(call_view)


def test_each_statement_of_the_view_has_its_own_transaction(app):
    assert call_in_new_context(app, skip_transaction(count_transactions)) == 2


def test_next_user_of_the_connection_has_one_transaction(app):
    db.engine.dispose()
    call_in_new_context(app, skip_transaction(count_transactions))

    assert call_in_new_context(app, count_transactions) == 1
