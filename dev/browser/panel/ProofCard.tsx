import type {ReactElement} from 'react';
import type {MediaKind} from '../../../src/domain/media';
import type {Overview} from '../../office/overview';
import {Card, Tag, timeOfDay} from './parts';

function StoredImage(file: {
  driverId: string;
  id: string;
  kind: MediaKind;
}): ReactElement {
  const url = `/dev/media?${new URLSearchParams(file)}`;
  return (
    <a href={url} target="_blank">
      <img src={url} alt={file.kind} />
    </a>
  );
}

export function ProofCard({
  held: {completions, reviews},
}: {
  held: Overview;
}): ReactElement {
  return (
    <Card title="Proof">
      {completions.length === 0 && (
        <p className="muted">
          None yet. Complete a stop, and its signature and photos appear here.
        </p>
      )}
      {completions
        .toReversed()
        .map(({id, driverId, record, signature, photos, note, receivedAt}) => {
          const review = reviews.find(({completionId}) => completionId === id);
          const findings = review?.flagged
            ? review.flags
            : [review ? 'verified' : 'unreviewed'];
          return (
            <article key={id}>
              <div className="row">
                <h3>{record.recipientName}</h3>
                {findings.map(finding => (
                  <Tag key={finding} value={finding} />
                ))}
              </div>
              <p className="muted">
                Signed by {record.signer.name} at {timeOfDay(record.signedAt)},
                received at {timeOfDay(receivedAt)}.
              </p>
              {note && <p>{note}</p>}
              <div className="pictures">
                <StoredImage
                  driverId={driverId}
                  id={signature.id}
                  kind="signature"
                />
                {photos.map(photo => (
                  <StoredImage
                    key={photo.id}
                    driverId={driverId}
                    id={photo.id}
                    kind="photo"
                  />
                ))}
              </div>
            </article>
          );
        })}
    </Card>
  );
}
