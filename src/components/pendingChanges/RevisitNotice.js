import Notice from '../Notice';

/** For settings that reached the PMU but not the server. */
export default function RevisitNotice({body}) {
  return (
    <Notice
      tone="warning"
      title="The PMU holds these settings"
      body={body}
      announced={false}
    />
  );
}
