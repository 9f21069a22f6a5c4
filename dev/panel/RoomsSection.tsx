/** Sample rooms, sample friends and the network switch. */
import { useEffect, useState, useSyncExternalStore } from 'react';
import { MAX_MEMBERS, ROOM_KINDS } from '@/lib/domain/rooms/room';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import type { Services } from '@/lib/services';
import {
  actAsSampleFriend,
  addSampleFriends,
  createSampleRoom,
  type FriendAction,
} from '../sample/friends';
import { devRelayUrl } from '../stand-ins/rooms';
import { networkState, setNetworkConnected } from '../stand-ins/rooms/network';

const FRIEND_ACTIONS: { action: FriendAction; label: string }[] = [
  { action: 'publish', label: 'Publishes' },
  { action: 'withdraw', label: 'Withdraws' },
  { action: 'corrupt', label: 'Sends a bad blob' },
  { action: 'retire', label: 'Starts over' },
  { action: 'leave', label: 'Leaves' },
];

/** Shows the text that `task` resolves with, or its error. */
type TaskRunner = (task: Promise<string | void>) => void;

function useInvitableRooms({ rooms, context }: Services): RoomView[] {
  const [allRooms, setAllRooms] = useState<RoomView[]>([]);
  useEffect(() => {
    const loadRooms = () => void rooms.listRooms().then(setAllRooms);
    loadRooms();
    return context.changes.subscribe(['rooms', 'roomMembers'], loadRooms);
  }, [rooms, context]);
  return allRooms.filter((room) => room.canInvite);
}

function FriendControls({ services, runTask }: { services: Services; runTask: TaskRunner }) {
  const rooms = useInvitableRooms(services);
  const [selectedId, setSelectedId] = useState<string>();
  const room = rooms.find(({ id }) => id === selectedId) ?? rooms.at(-1);
  if (!room) return <p>Create or join a room to add sample friends to it.</p>;

  const isFull = room.members.length >= MAX_MEMBERS;
  return (
    <>
      <p className="controls">
        <select
          aria-label="Room"
          value={room.id}
          onChange={(event) => setSelectedId(event.target.value)}
        >
          {rooms.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <button disabled={isFull} onClick={() => runTask(addSampleFriends(services, room.id, 1))}>
          Add a friend
        </button>
        <button
          disabled={isFull}
          onClick={() => runTask(addSampleFriends(services, room.id, MAX_MEMBERS))}
        >
          Fill to {MAX_MEMBERS}
        </button>
      </p>
      <p className="controls">
        The last friend:
        {FRIEND_ACTIONS.map(({ action, label }) => (
          <button
            key={action}
            onClick={() => runTask(actAsSampleFriend(services, room.id, action))}
          >
            {label}
          </button>
        ))}
      </p>
    </>
  );
}

export function RoomsSection({ services }: { services: Services }) {
  const { isConnected } = useSyncExternalStore(networkState.subscribe, networkState.get);
  const [output, setOutput] = useState('');
  const runTask: TaskRunner = (task) =>
    void task.catch(String).then((text) => setOutput(text ?? ''));

  return (
    <section>
      <h2>Relay: {devRelayUrl ?? 'stand-in in this browser'}</h2>
      <div className="controls">
        {ROOM_KINDS.map((kind) => (
          <button key={kind} onClick={() => runTask(createSampleRoom(kind))}>
            Get a {kind} room code
          </button>
        ))}
        <label className="controls">
          <input
            type="checkbox"
            checked={!isConnected}
            onChange={(event) => setNetworkConnected(!event.target.checked)}
          />
          Cut the network
        </label>
      </div>
      <p>
        <output aria-label="Result" style={{ userSelect: 'all' }}>
          {output}
        </output>
      </p>
      <FriendControls services={services} runTask={runTask} />
    </section>
  );
}
