from sqlalchemy.orm import Session

from asterism.media.usage import list_missing_asset_keys
from asterism.notifications import notify_subscribers
from asterism.sync.cursors import advance_head, format_cursor, get_head, resolve_position
from asterism.sync.push import PageWriter
from asterism.sync.repository import read_page
from asterism.sync.schemas import SyncRequest, SyncResponse
from asterism.users.models import User
from asterism.users.service import lock_user


def sync_records(
    session: Session, user: User, request: SyncRequest, quota_bytes: int
) -> SyncResponse:
    if request.records:
        # Pushes then commit in sequence order, so a cursor never passes an uncommitted record.
        user = lock_user(session, user.id)
    head = get_head(session, user.id)
    position = resolve_position(session, user.id, request.cursor, head)

    writer = PageWriter(session, user, head.sequence, quota_bytes)
    writer.write_page(request.records)
    if position == head.sequence and not writer.has_conflicts:
        # The client was up to date, and every new row is one that it pushed.
        position = writer.last_sequence
    if writer.last_sequence > head.sequence:
        head = advance_head(session, user.id, writer.last_sequence)
        notify_subscribers(session, user.id)

    page = read_page(session, user.id, position, head.sequence, writer.current_ids)
    missing_asset_keys = list_missing_asset_keys(session, user.id)
    session.commit()
    return SyncResponse(
        cursor=format_cursor(page.position, head),
        has_more=page.has_more,
        records=page.records,
        rejected_records=writer.rejected_records,
        missing_asset_keys=missing_asset_keys,
        entitlement=user.entitlement,
    )
