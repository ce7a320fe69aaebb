import { getFirestore } from 'firebase-admin/firestore';

export async function readSmsTexts(phone: string): Promise<string[]> {
  const snapshot = await getFirestore()
    .collection('devSmsOutbox')
    .where('phone', '==', phone)
    .orderBy('sentAt')
    .get();
  return snapshot.docs.map((message) => message.get('text'));
}

export async function readInviteUrl(phone: string) {
  const text = (await readSmsTexts(phone)).findLast((candidate) => candidate.includes('https:'));
  return new URL(/https:\S+/.exec(text ?? '')![0]);
}

export async function listFixOwners(meetingId: string) {
  return (await getFirestore().collection(`meetings/${meetingId}/fixes`).get()).docs.map(
    ({ id }) => id,
  );
}
