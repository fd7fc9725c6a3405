package apptest

import "sync"

// SendConcurrently calls send once for each index, all at the same time.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountConcurrentStatuses counts the responses of SendConcurrently by status.
func CountConcurrentStatuses(requestCount int, send func(index int) *Response) map[int]int {
	countsByStatus := map[int]int{}
	for _, response := range SendConcurrently(requestCount, send) {
		countsByStatus[response.Status]++
	}
	return countsByStatus
}
