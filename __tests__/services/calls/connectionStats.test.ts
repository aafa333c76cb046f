import { summarizeStats } from '@/services/calls/connection/connectionStats';

test.each([
  ['direct', { candidateType: 'host' }, { candidateType: 'srflx' }],
  ['relayed', { candidateType: 'relay' }, { candidateType: 'host' }],
  ['relayed', { candidateType: 'host' }, { candidateType: 'relay' }],
  ['relayed', { candidateType: 'prflx', relayProtocol: 'udp' }, { candidateType: 'host' }],
])('the path is %s for the selected pair %j and %j', (path, local, remote) => {
  const entries = [
    { id: 'unused', type: 'local-candidate', candidateType: 'relay' },
    { id: 'transport', type: 'transport', selectedCandidatePairId: 'pair' },
    { id: 'pair', type: 'candidate-pair', localCandidateId: 'local', remoteCandidateId: 'remote' },
    { id: 'local', type: 'local-candidate', ...local },
    { id: 'remote', type: 'remote-candidate', ...remote },
  ];

  expect(summarizeStats(entries).path).toBe(path);
});

test('the path is unknown until a pair is selected', () => {
  expect(summarizeStats([{ id: 'transport', type: 'transport' }]).path).toBeNull();
});
