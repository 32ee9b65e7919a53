/** An invited member has no name until the password is set. */
export default function getMemberName(member) {
  return member.invitePending ? member.email : member.name;
}
